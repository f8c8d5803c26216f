<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/theme_primary">
    <item>
        <shape>
            <corners android:radius="18dp" />
            <solid android:color="@color/theme_surface_muted" />
        </shape>
    </item>
</ripple>
