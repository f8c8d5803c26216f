<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_background_idle">

    <LinearLayout
        style="@style/WidgetColumn"
        android:padding="4dp">

        <ImageView
            android:layout_width="28dp"
            android:layout_height="28dp"
            android:contentDescription="@string/app_name"
            android:src="@drawable/logo" />

        <TextView
            style="@style/WidgetText"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:gravity="bottom"
            android:maxLines="3"
            android:text="@string/widget_idle"
            android:textColor="@color/theme_text" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/suggestions"
        style="@style/WidgetColumn"
        android:visibility="gone" />
</LinearLayout>
