<!-- Only JavaScript names ic_notification. The React Native bundler generates raw/keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
