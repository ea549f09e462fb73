<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Android 12 and later make the launch screen from the icon and the window's background. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@android:color/white</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="colorAccent">#CC2A12</item>
    </style>

</resources>
