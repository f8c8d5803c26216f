<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M55.3,30.04 A24,24 0 0 1 77.19,60.17 L66.21,56.6 A12.48,12.48 0 0 0 55.3,41.59 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M76.39,62.64 A24,24 0 0 1 46.39,76.76 L50.64,66.02 A12.48,12.48 0 0 0 65.4,59.07 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M43.97,75.8 A24,24 0 0 1 32.87,65.38 L43.32,60.46 A12.48,12.48 0 0 0 48.22,65.06 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M31.76,63.03 A24,24 0 0 1 30.81,47.83 L41.79,51.4 A12.48,12.48 0 0 0 42.22,58.11 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M31.61,45.36 A24,24 0 0 1 52.7,30.04 L52.7,41.59 A12.48,12.48 0 0 0 42.6,48.93 Z" />
</vector>
