<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/light_primary" />
    <corners android:radius="6dp" />
</shape>
