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
    android:pathData="M24,14 v10 M18,18.2 a9,9 0 1 0 12,0" />
</vector>
