<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#E8961E" android:pathData="M54.7,30.01 A24,24 0 0 1 77.03,60.75 L66.07,57.18 A12.48,12.48 0 0 0 54.7,41.54 Z" />
    <path android:fillColor="#3B78E0" android:pathData="M76.6,62.08 A24,24 0 0 1 45.82,76.56 L50.06,65.84 A12.48,12.48 0 0 0 65.63,58.52 Z" />
    <path android:fillColor="#22A38A" android:pathData="M44.52,76.05 A24,24 0 0 1 32.59,64.85 L43.02,59.94 A12.48,12.48 0 0 0 48.76,65.33 Z" />
    <path android:fillColor="#9163DC" android:pathData="M32,63.58 A24,24 0 0 1 30.97,47.25 L41.93,50.82 A12.48,12.48 0 0 0 42.43,58.67 Z" />
    <path android:fillColor="#E5557C" android:pathData="M31.4,45.92 A24,24 0 0 1 53.3,30.01 L53.3,41.54 A12.48,12.48 0 0 0 42.37,49.48 Z" />
</vector>
