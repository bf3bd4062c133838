<resources>
  <!-- Text follows the font size setting as far as its row allows, and shrinks to fit: hence sp above, dp below. -->
  <style name="GlanceLabel">
    <item name="android:autoSizeMaxTextSize">12sp</item>
    <item name="android:autoSizeMinTextSize">7dp</item>
    <item name="android:autoSizeTextType">uniform</item>
    <item name="android:ellipsize">end</item>
    <item name="android:gravity">center_vertical</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:layout_height">0dp</item>
    <item name="android:layout_width">match_parent</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/accent</item>
    <item name="android:textSize">12sp</item>
  </style>

  <style name="GlanceLabel.Heading">
    <item name="android:autoSizeMaxTextSize">13sp</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:textSize">13sp</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="GlanceLabel.Band">
    <item name="android:autoSizeMaxTextSize">15sp</item>
    <item name="android:gravity">center</item>
    <item name="android:textSize">15sp</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="GlanceLabel.Verdict">
    <item name="android:autoSizeMaxTextSize">20sp</item>
    <item name="android:maxLines">2</item>
    <item name="android:textSize">20sp</item>
    <item name="android:textStyle">bold</item>
  </style>
</resources>
