<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12.8,1.53 A10.5,10.5 0 0 1 22.2,14.47 L17.38,12.91 A5.46,5.46 0 0 0 12.8,6.6 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M21.71,16 A10.5,10.5 0 0 1 8.89,22.03 L10.76,17.32 A5.46,5.46 0 0 0 16.89,14.43 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M7.4,21.44 A10.5,10.5 0 0 1 2.87,17.18 L7.45,15.02 A5.46,5.46 0 0 0 9.27,16.73 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M2.19,15.73 A10.5,10.5 0 0 1 1.8,9.53 L6.62,11.09 A5.46,5.46 0 0 0 6.77,13.58 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M2.29,8 A10.5,10.5 0 0 1 11.2,1.53 L11.2,6.6 A5.46,5.46 0 0 0 7.11,9.57 Z" />
</vector>
