<resources>
    <color name="ink">#2B2E3D</color>
    <color name="page">#FFFFFF</color>
</resources>
