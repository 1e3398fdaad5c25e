<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/accent" />
    <item
        android:drawable="@drawable/pigeon"
        android:width="240dp"
        android:height="240dp"
        android:gravity="center" />
</layer-list>
