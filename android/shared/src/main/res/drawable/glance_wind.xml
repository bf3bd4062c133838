<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M2,8 h9 a2.5,2.5 0 1,0 -2.3,-3.5 M2,12 h17 a3,3 0 1,0 -2.8,-4 M2,16 h12 a2.5,2.5 0 1,1 -2.3,3.5"
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeWidth="1.8" />
</vector>
