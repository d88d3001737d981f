<resources>
    <!-- From Android 12, the launch screen is the launcher icon on this window background. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
    </style>
</resources>
