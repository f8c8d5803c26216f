<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="2dp" />
    <size android:width="12dp" android:height="12dp" />
    <solid android:color="@color/theme_brand" />
</shape>
