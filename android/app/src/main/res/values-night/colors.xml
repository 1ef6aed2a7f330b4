<resources>
    <color name="page">#2B2E3D</color>
</resources>
