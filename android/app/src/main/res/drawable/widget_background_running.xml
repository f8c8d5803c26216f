<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="24dp" />
    <gradient
        android:angle="315"
        android:endColor="@color/theme_brand_gradient_end"
        android:startColor="@color/theme_brand" />
</shape>
