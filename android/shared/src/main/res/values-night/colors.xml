<resources>
  <color name="paper">#0F1C21</color>
  <color name="accent">#6FD0DF</color>
</resources>
