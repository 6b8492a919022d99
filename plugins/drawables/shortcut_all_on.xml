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
    android:pathData="M19.5,24 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0 M24,13 v2 M24,33 v2 M13,24 h2 M33,24 h2 M16.2,16.2 l1.4,1.4 M30.4,30.4 l1.4,1.4 M16.2,31.8 l1.4,-1.4 M30.4,17.6 l1.4,-1.4" />
</vector>
