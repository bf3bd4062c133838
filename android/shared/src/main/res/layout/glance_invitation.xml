<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/glance_backdrop"
  android:gravity="center_horizontal"
  android:orientation="vertical"
  android:padding="12dp">
  <ImageView
    android:layout_width="32dp"
    android:layout_height="0dp"
    android:layout_weight="3"
    android:importantForAccessibility="no"
    android:scaleType="fitEnd"
    android:src="@drawable/glance_wind" />
  <TextView
    android:id="@+id/glance_invitation"
    style="@style/GlanceLabel.Band"
    android:layout_marginTop="4dp"
    android:layout_weight="4"
    android:gravity="center_horizontal"
    android:importantForAccessibility="no"
    android:maxLines="3"
    android:text="@string/invitation" />
</LinearLayout>
