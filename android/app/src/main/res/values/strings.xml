<resources>
    <string name="app_name">Color Wardrobe</string>
</resources>
