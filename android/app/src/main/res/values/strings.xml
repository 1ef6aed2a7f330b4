<resources>
    <string name="app_name">ColorAnalysisWardrobe</string>
</resources>
