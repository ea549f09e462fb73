<resources>
    <string name="app_name">Mix Review</string>
</resources>
