<!-- The words and the empty gauge set here show only in the widget gallery. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent">
  <ImageView
    android:id="@+id/glance_backdrop"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="no"
    android:src="@drawable/glance_backdrop" />
  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="noHideDescendants"
    android:orientation="vertical"
    android:padding="12dp">
    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="0dp"
      android:layout_weight="2"
      android:baselineAligned="false">
      <TextView
        android:id="@+id/glance_region"
        style="@style/GlanceLabel.Heading"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:gravity="center"
        android:text="@string/app_name" />
      <include layout="@layout/glance_warning" />
    </LinearLayout>
    <include
      layout="@layout/glance_reading"
      android:layout_width="match_parent"
      android:layout_height="0dp"
      android:layout_weight="10"
      android:layout_marginTop="2dp" />
    <TextView
      android:id="@+id/glance_footer"
      style="@style/GlanceLabel"
      android:layout_weight="2"
      android:gravity="center" />
  </LinearLayout>
</FrameLayout>
