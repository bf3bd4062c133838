<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/glance_warning"
  android:layout_width="0dp"
  android:layout_height="match_parent"
  android:layout_weight="1.3"
  android:layout_marginStart="4dp"
  android:visibility="gone">
  <ImageView
    android:id="@+id/glance_warning_pill"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="no"
    android:src="@drawable/glance_backdrop" />
  <TextView
    android:id="@+id/glance_warning_text"
    style="@style/GlanceLabel.Heading"
    android:gravity="center"
    android:paddingEnd="6dp"
    android:paddingStart="6dp" />
</FrameLayout>
