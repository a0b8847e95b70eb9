<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#FF9A4D" android:endColor="#FF7A2A" />
</shape>
