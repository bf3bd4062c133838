<resources>
  <dimen name="glance_radius">18dp</dimen>
</resources>
