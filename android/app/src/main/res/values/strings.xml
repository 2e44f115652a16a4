<resources>
    <string name="app_name">Driftwatt</string>
</resources>
