<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:fillColor="#E8961E" android:pathData="M51.75,0.03 A50,50 0 0 1 98.06,63.78 L75.21,56.35 A26,26 0 0 0 51.75,24.06 Z" />
    <path android:fillColor="#3B78E0" android:pathData="M96.98,67.11 A50,50 0 0 1 33.23,97.1 L42.08,74.76 A26,26 0 0 0 74.13,59.68 Z" />
    <path android:fillColor="#22A38A" android:pathData="M29.98,95.82 A50,50 0 0 1 5.53,72.86 L27.27,62.63 A26,26 0 0 0 38.82,73.48 Z" />
    <path android:fillColor="#9163DC" android:pathData="M4.04,69.69 A50,50 0 0 1 1.94,36.22 L24.79,43.65 A26,26 0 0 0 25.78,59.46 Z" />
    <path android:fillColor="#E5557C" android:pathData="M3.02,32.89 A50,50 0 0 1 48.25,0.03 L48.25,24.06 A26,26 0 0 0 25.87,40.32 Z" />
</vector>
