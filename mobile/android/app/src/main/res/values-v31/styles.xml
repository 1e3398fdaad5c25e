<resources>
    <!-- From Android 12, the system draws the launch screen from the app's icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/accent</item>
    </style>
</resources>
