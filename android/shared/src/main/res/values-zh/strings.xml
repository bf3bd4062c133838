<resources>
  <string name="widget_name">当前空气</string>
  <string name="widget_description">您所在区域的最新PM2.5读数。</string>
  <string name="widget_medium_name">空气与建议</string>
  <string name="widget_medium_description">PM2.5、PSI，以及孩子是否适合出门。</string>
  <string name="invitation">打开 Kiteday 查看空气</string>
  <string name="watch_invitation">请在手机上打开 Kiteday</string>
</resources>
