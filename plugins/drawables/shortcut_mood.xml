<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="#101C2D"
    android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
  <path
    android:strokeColor="#4ADBC6"
    android:strokeWidth="2.5"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:pathData="M17.5,27 a6.5,6.5 0 0 1 13,0 M13,27 h22 M18,32.5 h12 M24,14 v2 M15,17.5 l1.5,1.5 M33,17.5 l-1.5,1.5" />
</vector>
