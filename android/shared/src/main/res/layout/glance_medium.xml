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
    android:baselineAligned="false"
    android:padding="14dp">
    <include
      layout="@layout/glance_reading"
      android:layout_width="0dp"
      android:layout_height="match_parent"
      android:layout_weight="3"
      android:layout_marginBottom="8dp"
      android:layout_marginEnd="14dp" />
    <LinearLayout
      android:layout_width="0dp"
      android:layout_height="match_parent"
      android:layout_weight="4"
      android:orientation="vertical">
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
          android:text="@string/app_name" />
        <include layout="@layout/glance_warning" />
      </LinearLayout>
      <TextView
        android:id="@+id/glance_verdict"
        style="@style/GlanceLabel.Verdict"
        android:layout_weight="7"
        android:text="@string/widget_medium_name" />
      <TextView
        android:id="@+id/glance_psi"
        style="@style/GlanceLabel"
        android:layout_weight="3"
        android:gravity="bottom"
        android:maxLines="2" />
      <TextView android:id="@+id/glance_updated" style="@style/GlanceLabel" android:layout_weight="2" />
    </LinearLayout>
  </LinearLayout>
</FrameLayout>
