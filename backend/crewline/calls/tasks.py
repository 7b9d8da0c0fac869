from crewline.calls.jobs import SendRingTestJob
from crewline.calls.out_of_hours import update_out_of_hours_result
from crewline.calls.pushes import send_ring_test
from crewline.messages.jobs import UpdateOutOfHoursResultJob
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()
tasks.handle_job(SendRingTestJob)(send_ring_test)
tasks.handle_job(UpdateOutOfHoursResultJob)(update_out_of_hours_result)
