<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M9,4.5 v-2 a1.5,1.5 0 0 1 1.5,-1.5 h3 a1.5,1.5 0 0 1 1.5,1.5 v2 z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M9,5.5 h6 c0,2 0.6,3.1 1.8,4.2 a7.5,7.5 0 1 1 -9.6,0 c1.2,-1.1 1.8,-2.2 1.8,-4.2 z M7.8,14 a1,1 0 0 1 2,0 v3 a1,1 0 0 1 -2,0 z M11,12 a1,1 0 0 1 2,0 v7 a1,1 0 0 1 -2,0 z M14.2,14 a1,1 0 0 1 2,0 v3 a1,1 0 0 1 -2,0 z" />
</vector>
