<resources>
  <string name="widget_name">Udara kini</string>
  <string name="widget_description">Bacaan PM2.5 terkini untuk kawasan anda.</string>
  <string name="widget_medium_name">Udara dan nasihat</string>
  <string name="widget_medium_description">PM2.5, PSI dan sama ada anak boleh keluar.</string>
  <string name="invitation">Buka Kiteday, semak udara</string>
  <string name="watch_invitation">Buka Kiteday pada telefon anda</string>
</resources>
