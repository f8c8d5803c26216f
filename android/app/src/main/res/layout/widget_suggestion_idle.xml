<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/suggestion"
    style="@style/WidgetSuggestion"
    android:background="@drawable/widget_suggestion_background_idle">

    <TextView
        android:id="@+id/suggestion_icon"
        style="@style/WidgetSuggestionIcon" />

    <TextView
        android:id="@+id/suggestion_name"
        style="@style/WidgetText"
        android:maxLines="2"
        android:textColor="@color/theme_text"
        android:textSize="14sp" />
</LinearLayout>
