<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="45" android:startColor="#006B2C" android:endColor="#01B84C" />
</shape>
