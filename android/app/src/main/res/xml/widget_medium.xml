<!-- An alarm does the ageing. The hourly update is for phones whose battery savers drop alarms. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_medium_description"
  android:initialLayout="@layout/glance_invitation"
  android:minHeight="110dp"
  android:minWidth="250dp"
  android:previewImage="@drawable/glance_gauge_empty"
  android:previewLayout="@layout/glance_medium"
  android:resizeMode="horizontal|vertical"
  android:targetCellHeight="2"
  android:targetCellWidth="4"
  android:updatePeriodMillis="3600000"
  android:widgetCategory="home_screen|keyguard" />
