<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- The time picker, the text cursor and the selection handles take the accent. -->
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/paper</item>
    <item name="android:windowLightStatusBar">@bool/is_light</item>
  </style>

  <style name="Theme.App.SplashScreen" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splashscreen_logo</item>
    <item name="windowSplashScreenBackground">@color/paper</item>
    <item name="android:windowSplashScreenBehavior">icon_preferred</item>
  </style>
</resources>
