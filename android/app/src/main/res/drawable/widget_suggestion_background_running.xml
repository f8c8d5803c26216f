<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/theme_primary">
    <item>
        <shape>
            <corners android:radius="18dp" />
            <solid android:color="@color/theme_brand_control" />
        </shape>
    </item>
</ripple>
