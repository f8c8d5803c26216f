<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_background_running">

    <!-- A FrameLayout, because the three rows stacked need more than the minimum height of 110dp. -->
    <FrameLayout
        style="@style/WidgetColumn"
        android:paddingStart="4dp"
        android:paddingEnd="0dp">

        <TextView
            android:id="@+id/running_name"
            style="@style/WidgetText"
            android:layout_gravity="bottom"
            android:layout_marginBottom="36dp"
            android:textColor="@color/theme_on_brand" />

        <Chronometer
            android:id="@+id/running_timer"
            android:layout_width="match_parent"
            android:layout_height="36dp"
            android:layout_gravity="bottom"
            android:autoSizeMaxTextSize="28sp"
            android:autoSizeMinTextSize="12sp"
            android:autoSizeTextType="uniform"
            android:fontFeatureSettings="tnum"
            android:gravity="center_vertical"
            android:maxLines="1"
            android:textColor="@color/theme_on_brand"
            android:textSize="22sp"
            android:textStyle="bold" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center_vertical"
            android:orientation="horizontal">

            <TextView
                style="@style/WidgetText"
                android:layout_width="0dp"
                android:layout_weight="1"
                android:maxLines="2"
                android:text="@string/widget_running"
                android:textColor="@color/theme_on_brand_muted"
                android:textSize="11sp" />

            <ImageButton
                android:id="@+id/stop_button"
                android:layout_width="44dp"
                android:layout_height="44dp"
                android:background="@drawable/widget_stop_background"
                android:contentDescription="@string/widget_stop"
                android:scaleType="center"
                android:src="@drawable/widget_stop_icon" />
        </LinearLayout>
    </FrameLayout>

    <LinearLayout
        android:id="@+id/suggestions"
        style="@style/WidgetColumn"
        android:visibility="gone" />
</LinearLayout>
