<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="120dp"
  android:height="72dp"
  android:viewportWidth="120"
  android:viewportHeight="72">
  <path
    android:pathData="M10.0,59.0 A50,50 0 0,1 19.0,30.4 M26.8,21.6 A50,50 0 0,1 54.1,9.3 M65.9,9.3 A50,50 0 0,1 93.2,21.6 M101.0,30.4 A50,50 0 0,1 110.0,59.0"
    android:strokeAlpha="0.5"
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeWidth="9" />
</vector>
