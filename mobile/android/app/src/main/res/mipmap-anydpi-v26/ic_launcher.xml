<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@drawable/pigeon" />
    <monochrome android:drawable="@drawable/pigeon" />
</adaptive-icon>
