<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightNavigationBar">@bool/light_page</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
    </style>

    <!-- Android 11 shows the window's background. Later versions draw the launcher icon on the splash colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>
</resources>
