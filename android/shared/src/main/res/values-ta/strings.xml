<resources>
  <string name="widget_name">இப்போதைய காற்று</string>
  <string name="widget_description">உங்கள் பகுதியின் அண்மை PM2.5 அளவீடு.</string>
  <string name="widget_medium_name">காற்றும் ஆலோசனையும்</string>
  <string name="widget_medium_description">PM2.5, PSI மற்றும் குழந்தைகள் வெளியே செல்லலாமா என்பது.</string>
  <string name="invitation">Kiteday-ஐத் திறக்கவும்</string>
  <string name="watch_invitation">கைப்பேசியில் Kiteday-ஐத் திறக்கவும்</string>
</resources>
