<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:fillColor="#E8961E" android:pathData="M145.25,94.02 A50,50 0 0 1 191.92,158.26 L169.09,150.84 A26,26 0 0 0 145.25,118.03 Z" />
    <path android:fillColor="#3B78E0" android:pathData="M191.15,160.63 A50,50 0 0 1 126.76,190.93 L135.6,168.61 A26,26 0 0 0 168.31,153.21 Z" />
    <path android:fillColor="#22A38A" android:pathData="M124.44,190.01 A50,50 0 0 1 99.31,166.41 L121.03,156.19 A26,26 0 0 0 133.28,167.69 Z" />
    <path android:fillColor="#9163DC" android:pathData="M98.24,164.15 A50,50 0 0 1 96.08,129.74 L118.91,137.16 A26,26 0 0 0 119.97,153.93 Z" />
    <path android:fillColor="#E5557C" android:pathData="M96.85,127.37 A50,50 0 0 1 142.75,94.02 L142.75,118.03 A26,26 0 0 0 119.69,134.79 Z" />
</vector>
