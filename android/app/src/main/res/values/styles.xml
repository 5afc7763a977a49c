<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/navy</item>
        <!-- Every screen is navy at the top, so the icons are light by day too. A "light" bar has dark icons. -->
        <item name="android:windowLightStatusBar">false</item>
        <!-- The default background of a text field can crash React Native, and ours draws its own. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
    </style>

</resources>
