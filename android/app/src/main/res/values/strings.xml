<resources>
    <string name="app_name">Nhịp Ngày</string>
    <string name="widget_description">Xem việc đang chạy và bắt đầu việc tiếp theo.</string>
    <string name="widget_idle">Không có việc đang chạy</string>
    <string name="widget_running">ĐANG CHẠY</string>
    <string name="widget_start">Bắt đầu %1$s</string>
    <string name="widget_stop">Dừng</string>
</resources>
