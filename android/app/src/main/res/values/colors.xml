<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0f172a</color>
    <color name="primary">#2563eb</color>
    <color name="accent">#60a5fa</color>

    <color name="widget_light_background">#f8fafc</color>
    <color name="widget_light_text">#0f172a</color>
    <color name="widget_dark_background">#1e293b</color>
    <color name="widget_dark_text">#f8fafc</color>

    <color name="pill_text_active">#34d399</color>
    <color name="pill_text_due">#fde047</color>
    <color name="pill_text_in_grace">#fdba74</color>
    <color name="pill_text_alerted">#fecaca</color>
    <color name="pill_text_paused">#bfdbfe</color>
    <color name="pill_text_neutral">#f8fafc</color>
</resources>
