<resources>
  <color name="paper">#FAF7F1</color>
  <color name="accent">#0B6E7F</color>
</resources>
