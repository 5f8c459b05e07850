<resources>
    <dimen name="widget_corner_radius">16dp</dimen>
</resources>
