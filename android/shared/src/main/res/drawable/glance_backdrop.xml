<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <corners android:radius="@dimen/glance_radius" />
  <solid android:color="@color/paper" />
</shape>
