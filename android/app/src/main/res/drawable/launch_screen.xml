<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/brand_mark" android:width="288dp" android:height="288dp" android:gravity="center" />
</layer-list>
