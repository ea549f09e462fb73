<resources>
    <string name="app_name">MixReview</string>
</resources>
