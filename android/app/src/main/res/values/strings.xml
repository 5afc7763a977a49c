<resources>
    <string name="app_name">HSK Phrases</string>
</resources>
