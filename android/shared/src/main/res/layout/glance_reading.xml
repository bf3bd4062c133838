<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:orientation="vertical">
  <ImageView
    android:id="@+id/glance_gauge"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="3.4"
    android:importantForAccessibility="no"
    android:src="@drawable/glance_gauge_empty" />
  <TextView
    android:id="@+id/glance_band"
    style="@style/GlanceLabel.Band"
    android:layout_weight="1"
    android:text="@string/widget_name" />
</LinearLayout>
