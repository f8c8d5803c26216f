<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/theme_primary">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/theme_on_brand" />
        </shape>
    </item>
</ripple>
