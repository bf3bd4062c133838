<resources>
  <string name="app_name" translatable="false">Kiteday</string>
  <string name="widget_name">Air now</string>
  <string name="widget_description">The latest PM2.5 reading for your area.</string>
  <string name="widget_medium_name">Air and advice</string>
  <string name="widget_medium_description">PM2.5, PSI and whether the children can go out.</string>
  <string name="invitation">Open Kiteday to check the air</string>
  <string name="watch_invitation">Open Kiteday on your phone</string>
</resources>
